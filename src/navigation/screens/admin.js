import { HomePage } from '../../pages/home/HomePage.js';
import { RestorePage } from '../../pages/restore/RestorePage.js';
import { ReviewPage } from '../../pages/reviews/ReviewPage.js';
import { ReviewsPage } from '../../pages/reviews/ReviewsPage.js';
import { ArchivePage } from '../../pages/setup/ArchivePage.js';
import { SetupPage } from '../../pages/setup/SetupPage.js';
import { PendingPage } from '../../pages/sync/PendingPage.js';

/** Home, and the screens that look after the shop and its sync. Every role has the `home` section. */
export const ADMIN_SCREENS = [
  { name: 'Home', component: HomePage, sections: ['home'] },
  { name: 'Pending', component: PendingPage, sections: ['home'], title: 'sync:pendingTitle' },
  { name: 'Setup', component: SetupPage, sections: ['setup'] },
  { name: 'Archive', component: ArchivePage, sections: ['setup'], title: 'setup:archive.title' },
  { name: 'Restore', component: RestorePage, sections: ['setup'], title: 'restore:title' },
  { name: 'Reviews', component: ReviewsPage, sections: ['reviews'] },
  {
    name: 'Review',
    component: ReviewPage,
    sections: ['reviews'],
    title: 'common:sections.reviews',
  },
];
