import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../context/ThemeContext';

/** Colors the icons of the status bar and of Android's navigation bar to contrast with the current palette. */
export default function SystemBars() {
  const iconStyle = useTheme().isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
