export { type Place, PLACE_IDS, type PlaceId, type PlaceRegion, PLACES } from './places';
export { isListedZone, type ZoneSpan, zoneSpans } from './zones';
