// One import for each icon: the package's barrel would add megabytes to the bundle.
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { CaretUpDownIcon } from 'phosphor-react-native/src/icons/CaretUpDown';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { DeviceTabletIcon } from 'phosphor-react-native/src/icons/DeviceTablet';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FunnelSimpleIcon } from 'phosphor-react-native/src/icons/FunnelSimple';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ListBulletsIcon } from 'phosphor-react-native/src/icons/ListBullets';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { MoneyIcon } from 'phosphor-react-native/src/icons/Money';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PercentIcon } from 'phosphor-react-native/src/icons/Percent';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { TagIcon } from 'phosphor-react-native/src/icons/Tag';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { XIcon } from 'phosphor-react-native/src/icons/X';

export const ICONS = {
  add: PlusIcon,
  back: ArrowLeftIcon,
  backspace: BackspaceIcon,
  bell: BellIcon,
  booking: CalendarCheckIcon,
  calendar: CalendarBlankIcon,
  camera: CameraIcon,
  card: CreditCardIcon,
  chart: ChartBarIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  chevronDown: CaretDownIcon,
  chevronLeft: CaretLeftIcon,
  chevronRight: CaretRightIcon,
  chevronUp: CaretUpIcon,
  class: BarbellIcon,
  clock: ClockIcon,
  close: XIcon,
  closure: CalendarXIcon,
  copy: CopyIcon,
  coupon: TagIcon,
  dashboard: SquaresFourIcon,
  delete: TrashIcon,
  discover: CompassIcon,
  download: DownloadSimpleIcon,
  edit: PencilSimpleIcon,
  facility: StorefrontIcon,
  file: FileTextIcon,
  filter: FunnelSimpleIcon,
  freeze: SnowflakeIcon,
  help: QuestionIcon,
  hide: EyeSlashIcon,
  history: ClockCounterClockwiseIcon,
  image: ImageIcon,
  info: InfoIcon,
  inquiry: ChatCircleIcon,
  kiosk: DeviceTabletIcon,
  language: GlobeIcon,
  level: MedalIcon,
  list: ListBulletsIcon,
  location: MapPinIcon,
  lock: LockSimpleIcon,
  mail: EnvelopeSimpleIcon,
  map: MapTrifoldIcon,
  members: UsersIcon,
  membership: IdentificationCardIcon,
  mileage: CoinsIcon,
  money: MoneyIcon,
  navigate: NavigationArrowIcon,
  notice: MegaphoneIcon,
  offline: WifiSlashIcon,
  palette: PaletteIcon,
  percent: PercentIcon,
  person: UserIcon,
  personAdd: UserPlusIcon,
  phone: PhoneIcon,
  qr: QrCodeIcon,
  receipt: ReceiptIcon,
  refresh: ArrowClockwiseIcon,
  refund: ArrowUUpLeftIcon,
  repeat: RepeatIcon,
  report: FlagIcon,
  search: MagnifyingGlassIcon,
  settings: GearSixIcon,
  settlement: WalletIcon,
  share: ShareNetworkIcon,
  shield: ShieldCheckIcon,
  signOut: SignOutIcon,
  sort: CaretUpDownIcon,
  staff: ChalkboardTeacherIcon,
  star: StarIcon,
  ticket: TicketIcon,
  transfer: ArrowsLeftRightIcon,
  trendUp: TrendUpIcon,
  warning: WarningIcon,
};

export type IconName = keyof typeof ICONS;
