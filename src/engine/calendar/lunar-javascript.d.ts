/** The parts of lunar-javascript that the calendar adapter uses. The package ships no types. */
declare module 'lunar-javascript' {
  interface LibraryMonth {
    getYear(): number;
    /** Negative for a leap month. */
    getMonth(): number;
    getDayCount(): number;
    getFirstJulianDay(): number;
  }

  export const LunarYear: { fromYear(year: number): { getMonths(): LibraryMonth[] } };

  export const ShouXingUtil: {
    /** Days from J2000 on the UTC+8 clock at which the Sun reaches a longitude, in radians. */
    qiAccurate(longitude: number): number;
  };
}
