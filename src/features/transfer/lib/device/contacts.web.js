import {UserError} from "../../../../shared/lib/userError";

export async function readContacts() {
  throw new UserError("transfer.contacts.phoneOnly");
}

export const shareMoreContacts = readContacts;
