import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FixedArea from '../../../components/atoms/FixedArea.jsx';
import TapGuard from '../../../components/atoms/TapGuard.jsx';
import { useRunningSegment } from '../../../hooks/useWorkStore.js';
import layoutStyles from '../../../styles/layoutStyles.js';
import RunningTimer from './RunningTimer.jsx';
import UndoOffer from './UndoOffer.jsx';

/**
 * The layout of every signed-in screen, which keeps the running timer in view.
 * @param {object} props
 * @param {React.ReactNode} [props.footer] The screen's main buttons.
 * @param {React.ReactNode} [props.panel] A `BottomPanel`.
 * @param {boolean} [props.isTimerInPanel] True if `panel` shows the running timer itself.
 */
export default function ScreenFrame({ toolbar, footer, panel, isTimerInPanel, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const running = useRunningSegment();
  const hasTimerBar = running && !isTimerInPanel;
  const contentColor = panel ? 'surface' : 'background';
  const insetColor = colors[hasTimerBar ? running.type : contentColor];

  return (
    <TapGuard resetKey={isFocused} style={layoutStyles.fill}>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <FixedArea>{toolbar}</FixedArea>
        {children}
        <FixedArea>
          {isFocused && <UndoOffer />}
          {footer && <View style={layoutStyles.screenFooter}>{footer}</View>}
          {panel}
        </FixedArea>
      </KeyboardAvoidingView>
      <FixedArea>{hasTimerBar && <RunningTimer running={running} />}</FixedArea>
      <View style={{ height: insets.bottom, backgroundColor: insetColor }} />
    </TapGuard>
  );
}
