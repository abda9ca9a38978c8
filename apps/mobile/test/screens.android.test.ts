// The topics that screens.ios.test.ts leaves out. Add a new topic to whichever file is quicker.
import './screens/alerts';
import './screens/clockIn';
import './screens/crashReports';
import './screens/myShifts';
import './screens/notifications';
import './screens/offline';
import './screens/permission';
import './screens/reports';
import './screens/settings';
import './screens/signIn';
