/** Runs the tasks that share a key one at a time, in order. */
export class TaskQueue {
  private readonly lastTasks = new Map<string, Promise<unknown>>();
  private readonly waitingTasks = new Map<string, Promise<void>>();

  runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = (this.lastTasks.get(key) ?? Promise.resolve()).then(task);
    const completion: Promise<unknown> = result
      .catch(() => undefined)
      .then(() => this.lastTasks.get(key) === completion && this.lastTasks.delete(key));
    this.lastTasks.set(key, completion);
    return result;
  }

  /** Like `runTask`, but joins the task of the same `name` that has not started yet, if any. */
  runCoalescedTask(key: string, name: string, task: () => Promise<void>): Promise<void> {
    const taskId = `${key}/${name}`;
    const result =
      this.waitingTasks.get(taskId) ??
      this.runTask(key, () => {
        this.waitingTasks.delete(taskId);
        return task();
      });
    this.waitingTasks.set(taskId, result);
    return result;
  }
}
