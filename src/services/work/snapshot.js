/** Lists every order of a fetch. `days[0]` is the day that was today. */
export function listFetchedOrders(days) {
  return [...(days[0]?.stillOpen ?? []), ...days.flatMap((day) => day.workOrders)];
}
