import type { NewTask, Task } from "../../src/modules/tasks/schemas.ts";
import type { TestMember } from "./members.ts";

export async function createTask(
    { http }: TestMember,
    fields: Partial<NewTask> = {},
): Promise<Task> {
    const request = http.post("/tasks").send({ title: "Order pumps", ...fields });
    return (await request.expect(200)).body.task;
}

export async function listTaskTitles({ http }: TestMember, query = {}): Promise<string[]> {
    const tasks: Task[] = (await http.get("/tasks").query(query).expect(200)).body.items;
    return tasks.map((task) => task.title);
}
