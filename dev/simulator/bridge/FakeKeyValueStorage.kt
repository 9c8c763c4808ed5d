package app.rebutton.simulator.bridge

import app.rebutton.engine.platform.KeyValueStorage

/** Like `SharedPreferences`, it changes [memory] even when the write to [disk] fails. */
class FakeKeyValueStorage : KeyValueStorage {
    val memory = mutableMapOf<String, String>()
    var disk = emptyMap<String, String>()
    var isDiskFull = false

    override fun read(key: String): String? = memory[key]

    override fun commit(values: Map<String, String?>): Boolean {
        for ((key, value) in values) {
            if (value == null) memory.remove(key) else memory[key] = value
        }
        if (!isDiskFull) disk = memory.toMap()
        return !isDiskFull
    }
}
