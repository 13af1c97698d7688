export { DateLists as SolarDateField } from '../DateLists/DateLists';
