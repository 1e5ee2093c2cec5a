export const scanner = {
  title: 'Scan VIN',
  torch: 'Flashlight',
  hint: "Try the driver's door jamb, the dashboard at the windshield base, or the papers.",
  slowHint: "No VIN yet. The label on the driver's door reads best, or you can type it.",
  choosePhoto: 'Choose a photo',
  typeInstead: 'Type instead',
  confirm: {
    title: 'Is this the VIN?',
    use: 'Use this VIN',
    rescan: 'Rescan',
    edit: 'Edit',
  },
  denied: {
    title: 'Camera access is off',
    message: 'Allow the camera in Settings to scan a VIN. Pictures never leave your phone.',
    openSettings: 'Open settings',
    instructions: 'Allow the camera for LotLantern in your device or browser settings.',
  },
  photo: {
    noVin: 'No VIN found in that photo. Try a closer, sharper one.',
    failed: "Couldn't read that photo. Try another.",
  },
} as const;
