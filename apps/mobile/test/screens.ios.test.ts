// Each test file loads the whole app anew, which takes as long as five tests. So the topics
// share two files, one for each platform. Run one topic with `npm test -- screens -t Month`.
import './screens/helpRequests';
import './screens/memberActions';
import './screens/month';
import './screens/officerActions';
import './screens/sickCall';
import './screens/signUp';
import './screens/trades';
