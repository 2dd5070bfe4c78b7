import { lazyScreen } from "./lazyScreen";
import HomeScreen from "./main/HomeScreen";
import InviteScreen from "./screens/InviteScreen";

/* Every screen, with the path that opens it on the web and under turnout://. */

export const TABS = {
    Home: { path: "", icon: "home", component: HomeScreen },
    Discover: {
        path: "discover",
        icon: "compass",
        component: lazyScreen(() => import("./main/DiscoverScreen")),
    },
    Inbox: { path: "inbox", icon: "chatbubbles", component: lazyScreen(() => import("./main/InboxScreen")) },
    Profile: { path: "profile", icon: "person", component: lazyScreen(() => import("./main/ProfileScreen")) },
};

const screen = (path, title, load) => ({ path, title, component: lazyScreen(load) });

export const SCREENS = {
    Invite: { path: "invite/:code", title: "Invite", component: InviteScreen, isPublic: true },
    Unsubscribe: {
        ...screen("unsubscribe/:token", "Unsubscribe", () => import("./screens/UnsubscribeScreen")),
        isPublic: true,
    },
    Event: screen("events/:id", "Event", () => import("./screens/EventScreen")),
    EventForm: screen("event-form/:id?", "Event details", () => import("./screens/EventFormScreen")),
    Attendees: screen("events/:id/attendees", "Attendees", () => import("./screens/AttendeesScreen")),
    PastEvents: screen("past-events", "Past events", () => import("./screens/PastEventsScreen")),
    Group: screen("groups/:id", "Group", () => import("./screens/GroupScreen")),
    GroupForm: screen("group-form/:id?", "Group details", () => import("./screens/GroupFormScreen")),
    Notifications: screen("notifications", "Notifications", () => import("./screens/NotificationsScreen")),
    Chat: screen("threads/:id", "Chat", () => import("./screens/ChatScreen")),
    Polls: screen("polls/:scopeType/:scopeId", "Polls", () => import("./screens/PollsScreen")),
    PollForm: screen("poll-form/:scopeType/:scopeId", "New poll", () => import("./screens/PollFormScreen")),
    Tasks: screen("tasks/:scopeType/:scopeId", "Tasks", () => import("./screens/TasksScreen")),
    TaskList: screen("task-lists/:id", "Tasks", () => import("./screens/TaskListScreen")),
};

/** Fetches the rest of the app, so that its screens open at once and without a connection. */
export const preloadScreens = () =>
    Promise.allSettled(Object.values({ ...TABS, ...SCREENS }).map(({ component }) => component.preload?.()));
