export function buildSleep(startTime, endTime, value = 'asleep') {
  return { type: 'sleep', value, startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

export function buildQuantity(type, time, value) {
  return { type, value, startMs: Date.parse(time), endMs: Date.parse(time) };
}
