import UndoBar from '../../../components/organisms/UndoBar.jsx';
import { useSession } from '../../../context/SessionContext.js';
import useRunAction from '../../../hooks/useRunAction.js';
import useUndo from '../../../hooks/useUndo.js';

export default function UndoOffer() {
  const { time } = useSession();
  const runAction = useRunAction();
  const undo = useUndo();
  return undo && <UndoBar undo={undo} onUndo={() => runAction(time.undoTimerAction())} />;
}
