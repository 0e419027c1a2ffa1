import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import Toolbar from '../../../components/molecules/Toolbar.jsx';
import layoutStyles from '../../../styles/layoutStyles.js';
import ScreenFrame from './ScreenFrame.jsx';

/** A signed-in screen with a back button and scrolling content; see `ScreenFrame` for the rest. */
export default function AppScreen({ title, subtitle, scrollRef, children, ...frameProps }) {
  const navigation = useNavigation();
  const toolbar = <Toolbar title={title} subtitle={subtitle} onBack={navigation.goBack} />;
  return (
    <ScreenFrame toolbar={toolbar} {...frameProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.screenContent}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
