import { formatSignedNumber } from '../../league/text';

export const COLUMNS = [
  { heading: 'P', width: 20, formatCell: (row) => row.played },
  { heading: 'W', width: 20, formatCell: (row) => row.won },
  { heading: 'D', width: 20, formatCell: (row) => row.drawn },
  { heading: 'L', width: 20, formatCell: (row) => row.lost },
  { heading: 'GF', width: 25, formatCell: (row) => row.goalsFor },
  { heading: 'GA', width: 25, formatCell: (row) => row.goalsAgainst },
  { heading: 'GD', width: 30, formatCell: (row) => formatSignedNumber(row.goalDifference) },
  {
    heading: 'Pts',
    width: 30,
    isTotal: true,
    formatCell: (row) => `${row.points}${row.pointsAdjustment ? '*' : ''}`,
  },
];

export const ZONES = {
  promotion: {
    label: 'Promotion',
    icon: 'caret-up',
    color: 'green-700',
    backgroundClass: 'bg-green-50',
  },
  relegation: {
    label: 'Relegation',
    icon: 'caret-down',
    color: 'red-700',
    backgroundClass: 'bg-red-50',
  },
};

/** Eight number columns fit a 360-point screen only up to this scale. */
export const MAX_CELL_FONT_SCALE = 1.15;
