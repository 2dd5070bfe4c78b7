/* `item` is a group or an event, as the API gives it. */

const scopeFields = (item) => ({ scope_type: "title" in item ? "event" : "group", scope_id: item.id });

export const createPoll = (organizer, item, details) =>
    organizer.post("/polls", {
        ...scopeFields(item),
        question: "Which day?",
        options: ["Friday", "Saturday", "Sunday"],
        ...details,
    });

export const vote = (person, poll, option_index) => person.put(`/polls/${poll.id}/vote`, { option_index });

export const createTaskList = (organizer, item, title = "Match day") =>
    organizer.post("/task-lists", { ...scopeFields(item), title });

export const addTask = (organizer, list, details) =>
    organizer.post(`/task-lists/${list.id}/tasks`, { title: "Bring the ball", ...details });
