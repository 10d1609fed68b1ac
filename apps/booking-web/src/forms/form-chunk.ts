// The forms share one chunk. With one each, Metro would move their common libraries into the first load.
import './configure-arktype';
import { ConfirmForm } from '@salon/booking/confirm/confirm-form';
import { WaitlistForm } from '@salon/booking/waitlist/waitlist-form';
import { SignInForm } from '../account/sign-in-form';

export const forms = { ConfirmForm, SignInForm, WaitlistForm };
