import { DeclaredForm } from '../../widgets/form/DeclaredForm.js';
import { useErrorText } from '../wording/useErrorText.js';

/** A `DeclaredForm` that shows the shop's refusals in the app's language. */
export const ShopForm = props => {
  const errorText = useErrorText();
  return <DeclaredForm describeError={errorText} {...props} />;
};
