import { useDispatch } from 'react-redux';

import { Notice } from '../../components/common';
import { retryWrite } from '../../store/thunks/settingsThunks';

export function WriteErrorBanner() {
  const dispatch = useDispatch();
  return (
    <Notice
      tone="high"
      isCompact
      text="Your latest changes are not saved yet. Keep Dipwell open, and free up some space on your phone."
      action={{ title: 'Try again', onPress: () => dispatch(retryWrite()) }}
    />
  );
}
