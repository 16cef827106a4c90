// The entry point of the mail inbox.

import { mount } from '../mount';
import { MailPage } from './MailPage';
import '../page.css';
import './mail.css';

mount(<MailPage />);
