/** Puts a business inside the send window, at whatever hour a check runs. */
export function zoneWhereItIsMorning(): string {
  const hoursWest = ((new Date().getUTCHours() - 10 + 36) % 24) - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}
