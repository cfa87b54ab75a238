module.exports = {
  dependencies: {
    // Its ML Kit has no arm64 simulator build. iOS reads barcodes with the system's decoder instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
