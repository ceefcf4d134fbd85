// Serves the real module over standard input and output, one call or answer a line.
// A call is `id name value...`, and an answer `id ok value...` or `id <error code> message`.
package bridge

import app.homeshelf.pinnedsocket.PinnedSocketModule
import expo.modules.kotlin.Promise
import expo.modules.kotlin.exception.CodedException
import kotlinx.coroutines.launch
import java.lang.reflect.InvocationTargetException
import java.util.Base64
import kotlin.system.exitProcess

private fun base64(bytes: ByteArray) = Base64.getEncoder().encodeToString(bytes)

private fun encode(value: Any?): String =
    when (value) {
        null, Unit -> "u"
        is Number -> "n$value"
        is Boolean -> "b$value"
        is String -> "s${base64(value.toByteArray())}"
        is ByteArray -> "x${base64(value)}"
        is Map<*, *> -> value.entries.joinToString(" ", "m ") { "${it.key} ${encode(it.value)}" }
        else -> error("Expo cannot return a ${value.javaClass}")
    }

/** Refuses a value of the wrong JavaScript type, as Expo does. */
private fun decode(
    word: String,
    type: Class<*>,
): Any {
    val text = word.drop(1)
    return when (word[0] to type.kotlin) {
        'n' to Int::class -> text.toDouble().toInt()
        'n' to Long::class -> text.toDouble().toLong()
        'n' to Double::class -> text.toDouble()
        'b' to Boolean::class -> text.toBoolean()
        's' to String::class -> String(Base64.getDecoder().decode(text))
        'x' to ByteArray::class -> Base64.getDecoder().decode(text)
        else -> error("Cannot convert ${word[0]} to $type")
    }
}

private fun invoke(
    body: Function<*>,
    words: List<String>,
    promise: Promise,
) {
    val method = body.javaClass.declaredMethods.single { it.name == "invoke" && !it.isBridge }
    val types = method.parameterTypes.filter { it != Promise::class.java }
    check(types.size == words.size) { "Received ${words.size} arguments, but ${types.size} were expected" }
    val values = words.zip(types, ::decode)
    method.isAccessible = true
    if (types.size < method.parameterCount) {
        method.invoke(body, *values.toTypedArray(), promise)
    } else {
        promise.resolve(method.invoke(body, *values.toTypedArray()))
    }
}

fun main() {
    val module = PinnedSocketModule().definition()
    for (line in System.`in`.bufferedReader().lineSequence()) {
        val words = line.split(" ")
        val (id, name) = words
        val function = module.functions.getValue(name)
        checkNotNull(function.scope) { "$name would block Expo's shared thread" }.launch {
            try {
                invoke(function.body, words.drop(2)) { println("$id ok ${encode(it)}") }
            } catch (thrown: Exception) {
                val error = (thrown as? InvocationTargetException)?.cause ?: thrown
                println("$id ${(error as? CodedException)?.code ?: "ERR_UNEXPECTED"} ${encode(error.toString())}")
            }
        }
    }
    module.onDestroy()
    exitProcess(0)
}
