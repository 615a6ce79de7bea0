import { pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { readFacilityPage, readInstructorPage, searchFacilities, searchInstructors } from './browse';
import { facilityCard, facilityPage, instructorCard, instructorPage, searchQuery } from './schemas';

export const discoverRoutes = [
  route({
    method: 'GET',
    path: '/facilities',
    access: 'public',
    summary: 'Open facilities by sport, area and name, in order of name',
    query: searchQuery,
    response: pageOf(facilityCard),
    handle: ({ context, query }) => searchFacilities(context, query),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId',
    access: 'public',
    summary: 'A facility with its photos, instructors, classes, passes and terms',
    response: facilityPage,
    handle: ({ context, params }) => readFacilityPage(context, params.facilityId),
  }),
  route({
    method: 'GET',
    path: '/instructors',
    access: 'public',
    summary: 'Current instructors by sport and area, in order of name',
    query: searchQuery,
    response: pageOf(instructorCard),
    handle: ({ context, query }) => searchInstructors(context, query),
  }),
  route({
    method: 'GET',
    path: '/instructors/:instructorId',
    access: 'public',
    summary: 'An instructor with their rating and the coming week’s timetable',
    response: instructorPage,
    handle: ({ context, params }) => readInstructorPage(context, params.instructorId),
  }),
];
