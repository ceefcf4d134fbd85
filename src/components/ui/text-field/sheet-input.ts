import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { TextInput } from 'react-native';
import { withUniwind } from 'uniwind';

/** Tells its sheet to rise above the keyboard. It forwards its ref to a plain input. */
export const InputInSheet = withUniwind(BottomSheetTextInput) as unknown as typeof TextInput;
