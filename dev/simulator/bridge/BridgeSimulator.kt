package app.rebutton.simulator.bridge

import app.rebutton.engine.bridge.BridgeEvent
import app.rebutton.engine.bridge.toJson
import kotlinx.serialization.json.Json
import kotlinx.serialization.json.contentOrNull
import kotlinx.serialization.json.jsonArray
import kotlinx.serialization.json.jsonPrimitive

private val output = System.out.bufferedWriter()

private fun writeMessage(vararg fields: Pair<String, String?>) {
    output.appendLine(Json.encodeToString(fields.toMap()))
    output.flush()
}

private fun writeEvent(event: BridgeEvent) =
    writeMessage("eventName" to event.name.id, "payload" to event.payload?.toJson())

/**
 * The native modules of test/contract. An input line is the JSON array `[method, ...arguments]`, and `reset` replaces
 * the phone. Its output is the events that it causes, and then one `result` or `error`, each a line of JSON.
 */
fun main() {
    var session = BridgeSession(::writeEvent)
    System.`in`.reader().forEachLine { line ->
        val fields = Json.parseToJsonElement(line).jsonArray.map { it.jsonPrimitive.contentOrNull }
        val name = fields.first().orEmpty()
        if (name == "reset") session = BridgeSession(::writeEvent)
        runCatching { if (name == "reset") null else session.callMethod(name, fields.drop(1)) }
            .onSuccess { result -> writeMessage("result" to result) }
            .onFailure { error -> writeMessage("error" to error.toString()) }
    }
}
