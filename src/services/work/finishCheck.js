import { getFinishBlockers, isUnusuallyLong } from '@sifon/rules';

/**
 * Returns the `blockers` and `warnings` for finishing `order`.
 * Offline, a colleague's timer is stale knowledge, so it only warns.
 */
export default function checkFinish(order, { user, now, today, isOnline }) {
  const findings = getFinishBlockers(order, today).map((finding) =>
    finding.segment && finding.segment.userId !== user.id
      ? { ...finding, reason: 'colleague_timer_running' }
      : finding,
  );
  const isBlocking = ({ reason }) => isOnline || reason !== 'colleague_timer_running';
  const longSegments = order.timeSegments.filter((segment) => isUnusuallyLong(segment, now));
  return {
    blockers: findings.filter(isBlocking),
    warnings: [
      ...findings.filter((finding) => !isBlocking(finding)),
      ...longSegments.map((segment) => ({ reason: 'unusually_long', segment })),
    ],
  };
}
