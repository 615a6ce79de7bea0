import { render } from '@testing-library/react-native';
import { DialogHost } from '../components/dialogs/DialogHost';
import { Themed } from '../theme/Themed';

const Around = ({ children }) => (
  <Themed>
    <DialogHost>{children}</DialogHost>
  </Themed>
);

/** Draws a component without the rest of the app, but with the theme and the place that dialogs need. */
export const renderPart = (element) => render(element, { wrapper: Around });
