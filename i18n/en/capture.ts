export const capture = {
  menu: 'Add a price',
  way: { tag: 'Scan tag', receipt: 'Scan receipt', manual: 'Enter manually' },
  wayDetail: {
    tag: 'One price, from the shelf',
    receipt: 'A whole shop at once',
    manual: 'Type what you see',
  },
  aim: {
    tag: 'Fill the frame with one tag. Tap to focus.',
    receipt: 'Lay it flat and get all of it in view.',
  },
  takePhoto: 'Take photo',
  torch: 'Torch',
  reading: 'Reading on this phone…',
  retake: 'Retake',
  nothingFound: 'No prices found. Retake or enter manually.',
  tooLarge:
    'This photo is over {{most, number}} megapixels. Retake it at a smaller size.',
  denied: {
    title: 'Jamraka needs the camera to scan',
    body: 'It uses the camera only to read tags and receipts. Photos are read on this phone and never leave it.',
    openSettings: 'Open settings',
  },
  unavailable: 'The camera did not start. Another app may be using it.',
  checklist: {
    title: 'Receipt',
    subtitle: 'Tick the lines to keep. You review each one next.',
    selectAll: 'Select all',
    unnamed: 'Name not read',
    addsUp: 'The lines add up to the printed total, {{printed}}.',
    differs:
      'The lines add up to {{ofLines}}, but the printed total is {{printed}}. A line may be missing or misread.',
    review_zero: 'Tick a line to review',
    review_one: 'Review 1 line',
    review_other: 'Review {{count}} lines',
  },
} as const;
