// The sheet's own input calls a focus API that react-native-web lacks.
export { TextInput as InputInSheet } from 'react-native';
