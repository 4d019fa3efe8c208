// The library's own NDEF coder, without the entry point that needs React Native.
declare module 'react-native-nfc-manager/dist/ndef-lib/index.js' {
  const Ndef: typeof import('react-native-nfc-manager').Ndef;
  export default Ndef;
}
