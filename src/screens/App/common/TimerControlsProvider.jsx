import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../../components/molecules/ConfirmDialog.jsx';
import TimerEndDialog from '../../../components/organisms/TimerEndDialog.jsx';
import { TimerControlsContext } from '../../../context/TimerControlsContext.js';
import { useMinuteClock } from '../../../hooks/useClock.js';
import useTimerPrompt from '../../../hooks/useTimerPrompt.js';
import { useOrder, useRunningSegment } from '../../../hooks/useWorkStore.js';

function RunningTimerQuestion({ question, onAnswer, onCancel }) {
  const { t } = useTranslation();
  const running = useRunningSegment();
  const order = useOrder(running?.workOrderId);
  const now = useMinuteClock();

  // Another phone or the office may stop the timer while the question is open.
  useEffect(() => {
    if (!running) {
      onCancel();
    }
  }, [running, onCancel]);

  if (!running) {
    return null;
  }
  if (question === 'switch_order') {
    return (
      <ConfirmDialog
        title={t('timer.switchOrder.title')}
        message={t(`timer.switchOrder.message.${running.type}`, {
          customerName: order?.customer.name ?? t('overlap.unknownCustomer'),
          startAt: running.startAt,
        })}
        confirmLabel={t('timer.switchOrder.confirm')}
        onConfirm={() => onAnswer({ isSwitchConfirmed: true })}
        onCancel={onCancel}
      />
    );
  }
  return (
    <TimerEndDialog
      question={question}
      running={running}
      order={order}
      now={now}
      onAnswer={(realEnd) => onAnswer({ realEnd })}
      onCancel={onCancel}
    />
  );
}

function FutureOrderQuestion({ onAnswer, onCancel }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('timer.futureOrder.title')}
      message={t('timer.futureOrder.message')}
      confirmLabel={t('timer.futureOrder.confirm')}
      onConfirm={() => onAnswer({ isDateConfirmed: true })}
      onCancel={onCancel}
    />
  );
}

/** Lets any screen run a timer action, and asks the questions that it raises. */
export default function TimerControlsProvider({ children }) {
  const { prompt, runTimerAction, answerPrompt, cancelPrompt } = useTimerPrompt();
  const Question = prompt?.question === 'future_order' ? FutureOrderQuestion : RunningTimerQuestion;

  return (
    <TimerControlsContext value={runTimerAction}>
      {children}
      {prompt && (
        <Question question={prompt.question} onAnswer={answerPrompt} onCancel={cancelPrompt} />
      )}
    </TimerControlsContext>
  );
}
