import { isUnusuallyLong, MINUTE_MS, toDateString } from '@sifon/rules';
import { useEffect, useReducer } from 'react';
import { useServices } from '../context/ServicesContext.js';

const TICK_MS = 1000;

/**
 * Returns `select(now)`, and renders again only when that primitive value changes.
 * @param {number} [origin] The value is checked at whole seconds from this instant.
 */
export function useClockValue(select, origin = 0) {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
  const value = select(clock.now());

  useEffect(() => {
    let cancelTick;
    function scheduleTick() {
      const delayMs = TICK_MS - (Math.abs(clock.now() - origin) % TICK_MS);
      const checkValue = () => (select(clock.now()) === value ? scheduleTick() : requestRender());
      cancelTick = clock.schedule(checkValue, delayMs);
    }
    scheduleTick();
    return () => cancelTick();
  });

  return value;
}

/** Returns today's date, which turns over at midnight. */
export const useToday = () => useClockValue(toDateString);

/** Returns the current instant, and renders again at each whole minute of `running`. */
export function useMinuteClock(running) {
  const origin = running?.startAt ?? 0;
  useClockValue((now) => Math.floor((now - origin) / MINUTE_MS), origin);
  return useServices().clock.now();
}

/** True once `running` has run for so long that it was probably forgotten. */
export const useIsForgotten = (running) =>
  useClockValue((now) => Boolean(running) && isUnusuallyLong(running, now));
