import { Portal } from 'react-native-paper';
import { SessionContext } from '../../../context/SessionContext.js';
import TimerControlsProvider from './TimerControlsProvider.jsx';

/** Provides the signed-in user's services to the screens, and through its own host to dialogs. */
export default function SessionProvider({ session, children }) {
  return (
    <SessionContext value={session}>
      <Portal.Host>
        <TimerControlsProvider>{children}</TimerControlsProvider>
      </Portal.Host>
    </SessionContext>
  );
}
