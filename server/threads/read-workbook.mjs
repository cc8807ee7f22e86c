/** Parsing a large workbook takes seconds, so it has a thread. A thread needs a file that Node runs as it is. */
import { parentPort, workerData as path } from "node:worker_threads";
import readWorkbook from "read-excel-file/node";

parentPort.postMessage(await readWorkbook(path));
