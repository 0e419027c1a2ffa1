import { useTranslation } from 'react-i18next';
import describeReason from '../../helpers/describeReason.js';
import Callout from '../molecules/Callout.jsx';

function getTrimLabel(t, { startAt, endAt }, entry) {
  if (endAt === entry.endAt) {
    return t('entry.fixes.trimStart', { startAt });
  }
  return t(startAt === entry.startAt ? 'entry.fixes.trimEnd' : 'entry.fixes.trimBoth', {
    startAt,
    endAt,
  });
}

function getBoundaryLabel(t, { conflicts }, { startAt, endAt }) {
  if (conflicts.length > 1) {
    return t('entry.fixes.moveBoth');
  }
  return conflicts[0].startAt < startAt
    ? t('entry.fixes.movePrevious', { startAt })
    : t('entry.fixes.moveNext', { endAt });
}

const FIX_LABELS = {
  trim: getTrimLabel,
  move_boundary: getBoundaryLabel,
  split: (t, { conflicts }) => t(`entry.fixes.split.${conflicts[0].type}`),
};

/** Says which rule `entry` breaks, with the fixes for it. */
export default function EntryViolation({ violation, entry, orders, onFix, onEndNextDay }) {
  const { t } = useTranslation();
  const fixActions = (violation.fixes ?? []).map((fix) => ({
    label: FIX_LABELS[fix.kind](t, fix, entry),
    onPress: () => onFix(fix),
  }));
  const nextDayAction = violation.reason === 'end_before_start' && {
    label: t('entry.endsNextDay'),
    onPress: onEndNextDay,
  };
  return (
    <Callout
      message={describeReason(t, violation, orders)}
      actions={[...fixActions, nextDayAction]}
    />
  );
}
