const inTeam = me => !me.alone;
const leadsTeam = me => me.isApprover && !me.alone;

/** The phone's tabs. */
export const TABS = [
  { name: 'Home', label: 'Home', icon: 'home' },
  { name: 'Timesheet', label: 'Timesheet', icon: 'clock' },
  { name: 'Calendar', label: 'Calendar', icon: 'calendar' },
  { name: 'Requests', label: 'Requests', icon: 'sun' },
  { name: 'More', label: 'More', icon: 'menu' },
];

/** What the side navigation lists under the everyday screens, and the phone under More. */
const SECTIONS = [
  {
    title: 'Team',
    places: [
      { name: 'Approvals', label: 'Approvals', icon: 'check-square', shownTo: leadsTeam },
      { name: 'MyTeam', label: 'My team', icon: 'users', shownTo: leadsTeam },
      { name: 'Inbox', label: 'Inbox', icon: 'bell', shownTo: inTeam },
    ],
  },
  {
    title: 'Organization',
    places: [
      { name: 'Reports', label: 'Reports', icon: 'bar-chart-2', shownTo: me => me.isApprover },
      { name: 'Settings', label: 'Settings', icon: 'sliders', shownTo: me => me.isAdmin },
    ],
  },
  {
    title: 'You',
    places: [
      { name: 'Account', label: 'Account', icon: 'user' },
      { name: 'Security', label: 'Security', icon: 'shield' },
      { name: 'Help', label: 'Help', icon: 'help-circle' },
    ],
  },
];

export const sectionsFor = me =>
  SECTIONS.map(({ title, places }) => ({
    title,
    places: places.filter(place => place.shownTo?.(me) ?? true),
  })).filter(section => section.places.length > 0);

export const isTab = name => TABS.some(tab => tab.name === name);

/** Whether the side navigation leads straight to a screen, which then needs no Back button. */
export const isDestination = name =>
  isTab(name) || SECTIONS.some(({ places }) => places.some(place => place.name === name));

const REACHED_FROM = {
  Requests: ['Request'],
  Approvals: ['Deputies'],
  MyTeam: ['Person', 'MemberTimesheet'],
  Timesheet: ['NeedsAttention'],
  Home: ['Balance', 'TimeBank'],
  Settings: ['Members', 'Teams', 'Holidays', 'Organization', 'LeaveTypes', 'ImportMembers'],
};

/** The destination to mark as current while a screen is open. */
export const destinationOf = name =>
  Object.keys(REACHED_FROM).find(place => REACHED_FROM[place].includes(name)) ?? name;
