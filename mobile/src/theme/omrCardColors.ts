/** The card imitates printed paper, so it has the same colours in both themes. */
export const omrCardColors = {
  paper: '#FFFDF8',
  shadedPaper: '#FDF0F0',
  numberColumn: 'rgba(194, 51, 75, 0.08)',
  print: '#C2334B',
  numberPrint: '#A3243B',
  mark: '#17181A',
  inactiveIcon: '#8E8C88',
} as const;
