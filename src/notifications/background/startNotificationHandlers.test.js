// The system starts the app with no screen: only the entry file's handlers run.
import AsyncStorage from "@react-native-async-storage/async-storage";
import {defineTask} from "expo-task-manager";
import {notifier} from "../../../test/support/notifier";
import {family, recordsOf} from "../../../test/support/records";
import {createRecordArchive} from "../../shared/lib/storage/recordArchive";
import {startNotificationHandlers} from "./startNotificationHandlers";

const stored = () => createRecordArchive(AsyncStorage, async () => null);

test("Wished, a delivery and the periodic task work before any screen has loaded the data", async () => {
  jest.useFakeTimers({now: new Date("2027-03-10T09:05:00+01:00")});
  const archive = stored();
  await archive.load();
  await archive.save(recordsOf(family({Eva: "1990-03-10", Jan: "03-12"})));
  const onBackgroundEvent = jest.spyOn(notifier, "onBackgroundEvent");
  const dismiss = jest.spyOn(notifier, "dismiss");
  startNotificationHandlers();
  const [[handle]] = onBackgroundEvent.mock.calls;
  const [[, periodicTask]] = defineTask.mock.calls;
  const years = () => notifier.pending().map(({fireAt}) => new Date(fireAt).getUTCFullYear());

  await handle({id: "shown", action: "wished", data: {eventId: "Eva birthday", days: "20887"}});
  expect((await stored().load()).records).toMatchObject({
    people: [{name: "Eva"}, {name: "Jan"}],
    wishLogs: [{onTime: true}],
  });
  expect(dismiss).toHaveBeenCalledWith("shown");
  expect(years()).toEqual([2027, 2028]);

  await handle({...notifier.fireNext(), action: "delivered"});
  expect(years()).toEqual([2028, 2028]);

  notifier.fireNext();
  expect(await periodicTask()).toBe(1);
  expect(years()).toEqual([2028, 2029]);
});
