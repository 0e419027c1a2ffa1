import { Image, StyleSheet } from 'react-native';
import logoImage from '../../../assets/logo-mark.png';

export default function Logo() {
  return <Image aria-hidden source={logoImage} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: 128, height: 128 },
});
