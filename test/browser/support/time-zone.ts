/** These are 14 or 15 hours apart, so it is always between 06:00 and 22:00 in one of them. */
const TIME_ZONES = ['Pacific/Guam', 'America/New_York'];

function isDaytime(timeZone: string): boolean {
  const options = { timeZone, hour: 'numeric', hourCycle: 'h23' } as const;
  const hour = Number(new Date().toLocaleTimeString('en-US', options));
  return hour >= 6 && hour < 22;
}

/** Browser tests run on the real clock. In this zone, "today" includes the last six hours. */
export const PROJECT_TIME_ZONE = TIME_ZONES.find(isDaytime)!;
