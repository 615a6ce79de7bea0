// People rely on this being true. Change it with whatever stores, shows or sends something new about a person.

const intro =
  'Facility Booking keeps your bookings and passes on the server that you sign in to. It shows no advertising, and does not track you across other apps or sites.';

const sections: { title: string; points: string[] }[] = [
  {
    title: 'What the server stores',
    points: [
      'Your account: your phone number or e-mail address, and the name, check-in number and free times that you give, and your app’s language, region and clock.',
      'Each facility’s record of you: your name and contacts, passes, bookings, attendance, payments, level, mileage and coupons. A facility can make such a record before you have an account.',
      'What was done to each of your bookings, passes and payments, when, and from which account.',
      'Your reviews, inquiries and reports, the messages that you were sent, which of them and which notices you have read, whether you turned messages off, which records you said are yours, and which facilities you left.',
      'If you work at a facility: your role, and what you did to its bookings, passes, sales, sessions and pay. A member’s history shows your name beside what you did for them. For an instructor, also a profile, a timetable, pay rules, statements, and the bank account for their pay, which only they and the facility’s operators see.',
      'A list of members that a facility uploads to import, until it is imported or for about an hour.',
      'For a few days, the answer to each change that you make, so that a request sent twice counts once. A record that a payment was asked for is kept for good.',
      'Sign-in codes and counts of attempts, in scrambled form. The server’s own log holds no names, contacts or network addresses, but the web server in front of it may log your network address.',
    ],
  },
  {
    title: 'Who sees it',
    points: [
      'A facility’s staff see its own record of you and what you write to it, and nothing from other facilities. Your account’s name, phone number and free times reach them only once you buy there or say that the record is yours. From then on they also see whether you opened a message, or turned messages off. They always see if the link in their e-mail was used to turn theirs off.',
      'Whoever signs in with a phone number or e-mail address on a record sees that record’s passes and bookings.',
      'Instructors see who is booked into their classes. A front-desk kiosk shows a partly hidden name, with two more digits of the phone number where names look alike.',
      'Anyone can read reviews, which carry a partly hidden name, and the pages of facilities and instructors.',
      'Administrators see what is reported to them, but not by whom, and the name and contacts of each facility’s owner. Whoever runs the server can reach all that it stores.',
    ],
  },
  {
    title: 'Other services',
    points: [
      'Your phone number or e-mail address goes to the server’s text or mail provider, to deliver your sign-in code, and messages about your classes, payments, inquiries and pay. Turn those off under Settings › Messages, or by the link in an e-mail.',
      'The server’s payment provider is told the amount, which pass and facility it is for, and a code that is the same for all your payments and does not name you. Card details are never stored here.',
      'If you open the map, Google Maps learns which area is on screen. On Android the kiosk reads codes with Google’s ML Kit, which may send Google figures about its use, but no picture.',
    ],
  },
  {
    title: 'What stays on your device',
    points: [
      'Your location. It is sent only if you save it as the position of a facility that you run.',
      'What the camera sees. No picture is kept. Of your photos, only those that you pick for a facility are sent, and they are stored without their location.',
      'Your reminders and settings. Every permission is optional: see Settings › Permissions.',
      'Your sign-in, a copy of your own profile, bookings and passes, and any payment under way. Signing out clears them.',
    ],
  },
  {
    title: 'Deleting your data',
    points: [
      'Your data is kept until you delete your account, under Settings › Delete account, in the app or on this site.',
      'That removes your name and contacts from the account and from the records that are your own. It also removes your messages, your inquiries, your reports and the text of your reviews, and cancels your future bookings.',
      'The deletion screen asks about any other record that holds your phone number or e-mail address. One that is not you loses just those contacts.',
      'Payments, past visits, the record of what was done and star ratings stay, without your name. So does a reason that staff typed for a correction. An instructor’s name stays on their pay statements, and leaves the public pages. Backups and exports made before then are not changed.',
      'To stop hearing from one facility, leave it under Settings › My facilities. It keeps its record of you, and gets no later change to your profile.',
      'To correct a facility’s record of you, or to ask about it, write to the facility with Inquire on its page.',
    ],
  },
];

export const policy = { title: 'Privacy policy', intro, sections };
