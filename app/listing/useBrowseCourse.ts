import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to Browse and filters it by `course`. */
export function useBrowseCourse(): (course: string | undefined) => void {
  const navigation = useNavigation();
  return (course) =>
    navigation.navigate('Tabs', { screen: 'Browse', params: { course } }, { pop: true });
}
