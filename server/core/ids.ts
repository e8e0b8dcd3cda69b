// Ids are time-ordered, which keeps index inserts local and makes "newest first" a primary key scan.
export { v7 as newId } from 'uuid';
