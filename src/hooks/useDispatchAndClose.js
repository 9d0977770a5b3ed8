import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

/** Returns a function that dispatches, leaves the screen, and returns the dispatch's result. */
export function useDispatchAndClose() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return function dispatchAndClose(action) {
    const result = dispatch(action);
    navigation.goBack();
    return result;
  };
}
