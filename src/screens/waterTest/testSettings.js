import { ROUTES } from '../../navigation/routes';

export const TEST_SETTINGS = [
  {
    icon: 'swap-vertical',
    title: 'Strip layout',
    caption: 'Order and hide pads',
    routeName: ROUTES.stripLayout,
  },
  {
    icon: 'target',
    title: 'Target ranges',
    caption: 'What counts as in range',
    routeName: ROUTES.ranges,
  },
];
