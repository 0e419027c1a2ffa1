import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import describeReason from '../../helpers/describeReason.js';
import { describeSegment } from '../../helpers/describeTimes.js';
import { formatAmount, joinParts } from '../../helpers/format.js';
import Text from '../atoms/Text.jsx';
import Callout from '../molecules/Callout.jsx';
import ConfirmDialog from '../molecules/ConfirmDialog.jsx';

// The server keeps a copy of the writes that it refuses with these statuses.
const STATUSES_WITH_OFFICE_COPY = [409, 422];

function describeValues({ t, i18n }, { entity, payload }, today) {
  switch (entity) {
    case 'time_segment':
      return describeSegment(t, payload, today);
    case 'payment':
      return joinParts(
        formatAmount(payload.amountCents, i18n.language),
        t(`paymentMethods.${payload.method}`),
        payload.note,
      );
    default:
      return payload.closingRemark;
  }
}

function describeCause(t, notice, blockingUserNames) {
  if (!blockingUserNames) {
    return describeReason(t, notice);
  }
  return blockingUserNames.length > 0
    ? t('finish.blockers.colleague_timer_running', { userName: blockingUserNames.join(', ') })
    : t('notice.timerStopped');
}

/** A refused write, or an order that the office withdrew. Correct is shown only with `onCorrect`. */
export default function NoticeCard({
  notice,
  blockingUserNames,
  today,
  onCorrect,
  onResend,
  onDismiss,
}) {
  const translation = useTranslation();
  const { t } = translation;
  const [isConfirmingDismiss, setIsConfirmingDismiss] = useState(false);
  const customerName = notice.customerName ?? t('order.unknown');
  const dismissAction = { label: t('notice.dismiss'), onPress: onDismiss };

  if (notice.entity === 'order') {
    return (
      <Callout tone="warning" message={t('reasons.order_changed')} actions={[dismissAction]}>
        <View>
          <Text variant="label">{customerName}</Text>
          <Text>{t('notice.orderWithdrawn')}</Text>
        </View>
      </Callout>
    );
  }

  const values = describeValues(translation, notice, today);
  const hasOfficeCopy = STATUSES_WITH_OFFICE_COPY.includes(notice.status);
  return (
    <Callout
      message={t(`notice.titles.${notice.op === 'delete' ? 'delete' : notice.entity}`)}
      actions={[
        onCorrect && { label: t('notice.correct'), onPress: onCorrect },
        { label: t('notice.resend'), onPress: onResend },
        hasOfficeCopy
          ? dismissAction
          : { ...dismissAction, onPress: () => setIsConfirmingDismiss(true) },
      ]}
    >
      <View>
        <Text variant="label">{customerName}</Text>
        {Boolean(values) && <Text numberOfLines={4}>{values}</Text>}
      </View>
      <Text>{describeCause(t, notice, blockingUserNames)}</Text>
      <Text variant="caption" color="muted">
        {t(hasOfficeCopy ? 'notice.officeHasCopy' : 'notice.officeHasNoCopy')}
      </Text>
      {isConfirmingDismiss && (
        <ConfirmDialog
          tone="error"
          title={t('notice.dismissTitle')}
          message={t('notice.dismissMessage')}
          confirmLabel={t('notice.dismiss')}
          onConfirm={onDismiss}
          onCancel={() => setIsConfirmingDismiss(false)}
        />
      )}
    </Callout>
  );
}
