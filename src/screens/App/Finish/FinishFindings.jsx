import { useNavigation } from '@react-navigation/native';
import { getMinutes } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import Callout from '../../../components/molecules/Callout.jsx';
import { formatMinutes } from '../../../helpers/format.js';
import useOpenEditor from '../../../hooks/useOpenEditor.js';
import useRefresh from '../../../hooks/useRefresh.js';
import useTimerActions from '../../../hooks/useTimerActions.js';

/** The blockers and warnings of `useFinishCheck`, each with its fix. */
export default function FinishFindings({ orderId, blockers, warnings, now, onStopAndSend }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stopTimer } = useTimerActions();
  const openEditor = useOpenEditor(orderId);
  const { isRefreshing, startRefresh } = useRefresh();

  const reviewTime = {
    label: t('finish.fixes.reviewTime'),
    onPress: () => navigation.navigate('TimeLog', { orderId }),
  };
  const fixesByReason = {
    timer_running: [
      { label: t('finish.fixes.stopTimer'), onPress: stopTimer },
      { label: t('finish.fixes.stopAndSend'), onPress: onStopAndSend },
    ],
    colleague_timer_running: [
      { label: t('finish.fixes.checkAgain'), isLoading: isRefreshing, onPress: startRefresh },
    ],
    no_work_time: [{ label: t('finish.fixes.addWorkTime'), onPress: openEditor }],
    not_due: [{ label: t('order.backToSchedule'), onPress: () => navigation.popTo('Schedule') }],
    unusually_long: [reviewTime],
    gap: [reviewTime],
    open_notice: [
      {
        label: t('finish.fixes.viewNotice'),
        onPress: () => navigation.popTo('WorkOrder', { orderId }),
      },
    ],
  };

  const renderFinding = ({ reason, segment }, tone, messageKey) => (
    <Callout
      key={`${reason}:${segment?.userId}:${segment?.startAt}`}
      tone={tone}
      message={t(messageKey, {
        userName: segment?.userName,
        startAt: segment?.startAt,
        duration: segment && formatMinutes(getMinutes(segment, now)),
      })}
      actions={fixesByReason[reason]}
    />
  );

  return [
    ...blockers.map((blocker) =>
      renderFinding(blocker, 'error', `finish.blockers.${blocker.reason}`),
    ),
    ...warnings.map((warning) =>
      renderFinding(warning, 'warning', `finish.warnings.${warning.reason}`),
    ),
  ];
}
