import { MINUTE_MS, resolveStartTime, toTimeString } from '@sifon/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button.jsx';
import Callout from '../../../components/molecules/Callout.jsx';
import Dialog from '../../../components/molecules/Dialog.jsx';
import { useSession } from '../../../context/SessionContext.js';
import describeReason from '../../../helpers/describeReason.js';
import usePicker from '../../../hooks/usePicker.jsx';
import useRunAction from '../../../hooks/useRunAction.js';
import { useOrders, useOwnSegments } from '../../../hooks/useWorkStore.js';

const EARLIER_MINUTES = [5, 15, 30];

/** "Started earlier": moves the start of `running`. */
export default function StartTimeDialog({ running, onClose }) {
  const { t } = useTranslation();
  const { time } = useSession();
  const runAction = useRunAction();
  const orders = useOrders();
  const ownSegments = useOwnSegments();
  const { openPicker, picker } = usePicker();
  const [violation, setViolation] = useState(null);
  const earliestStartAt = violation?.conflict?.endAt;

  async function changeStart(startAt, options) {
    const result = await runAction(time.changeTimerStart(startAt, options), {
      isReasonShownInline: true,
    });
    if (result.isDone) {
      onClose();
    } else if (result.reason) {
      setViolation({ ...result, startAt });
    }
  }

  const pickStart = () =>
    openPicker({
      mode: 'time',
      title: t('entry.start'),
      value: toTimeString(running.startAt),
      onConfirm: (startTime) => changeStart(resolveStartTime(running, startTime, ownSegments)),
    });

  return (
    picker ?? (
      <Dialog title={t('startTime.title')} onCancel={onClose}>
        {violation && (
          <Callout
            message={describeReason(t, violation, orders)}
            actions={[
              earliestStartAt < running.startAt && {
                label: t('entry.fixes.trimStart', { startAt: earliestStartAt }),
                onPress: () => changeStart(earliestStartAt),
              },
              violation.canReplace && {
                label: t('startTime.replace', { startAt: violation.startAt }),
                onPress: () => changeStart(violation.startAt, { isReplacing: true }),
              },
            ]}
          />
        )}
        {EARLIER_MINUTES.map((minutes) => {
          const startAt = running.startAt - minutes * MINUTE_MS;
          return (
            <Button
              key={minutes}
              mode="tonal"
              label={t('startTime.earlier', { minutes, startAt })}
              onPress={() => changeStart(startAt)}
            />
          );
        })}
        <Button icon="clock" label={t('startTime.pick')} onPress={pickStart} />
      </Dialog>
    )
  );
}
