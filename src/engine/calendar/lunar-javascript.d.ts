/** The parts of lunar-javascript that the two adapters use. The package ships no types. */
declare module 'lunar-javascript' {
  /** Every time is in days from J2000, on the UTC+8 clock. A longitude is in radians. */
  export const ShouXingUtil: {
    /** When the Sun reaches a longitude. */
    qiAccurate(longitude: number): number;
    /** The same, to within minutes, and exactly when that could change the day. */
    qiHigh(longitude: number): number;
    /** The day of the nearest term, as the calendars of its time had it. */
    calcQi(near: number): number;
    /** The day of the nearest new moon, likewise. */
    calcShuo(near: number): number;
    /** When the Moon is so far ahead of the Sun, in centuries of dynamical time from J2000. */
    msaLonT(elongation: number): number;
    /** By how many days dynamical time is ahead of universal time. */
    dtT(days: number): number;
  };

  /** Words are in Simplified Chinese. Lists by stem, and the hour spirits, start at index 1. */
  export const LunarUtil: {
    getDayYi(monthPillar: string, dayPillar: string): string[];
    getDayJi(monthPillar: string, dayPillar: string): string[];
    getDayJiShen(monthBranchIndex: number, dayPillar: string): string[];
    getDayXiongSha(monthBranchIndex: number, dayPillar: string): string[];
    POSITION_XI: readonly string[];
    POSITION_CAI: readonly string[];
    POSITION_FU_2: readonly string[];
    POSITION_DESC: Readonly<Record<string, string>>;
    SHA: Readonly<Record<string, string>>;
    TIAN_SHEN: readonly string[];
    TIAN_SHEN_TYPE: Readonly<Record<string, string>>;
    ZHI_TIAN_SHEN_OFFSET: Readonly<Record<string, number>>;
  };
}
