// A stand-in for the part of Expo's module API that the wrapper uses, with the same names and signatures.
package expo.modules.kotlin.modules

import kotlinx.coroutines.CoroutineScope

abstract class Module {
    abstract fun definition(): ModuleDefinition
}

class AsyncFunctionComponent(
    val body: Function<*>,
) {
    var scope: CoroutineScope? = null

    fun runOnQueue(scope: CoroutineScope) = apply { this.scope = scope }
}

@Suppress("ktlint:standard:function-naming")
class ModuleDefinition(
    build: ModuleDefinition.() -> Unit,
) {
    val functions = mutableMapOf<String, AsyncFunctionComponent>()
    var name = ""
    var onDestroy = {}

    init {
        build()
    }

    fun Name(name: String) {
        this.name = name
    }

    fun AsyncFunction(
        name: String,
        body: Function<*>,
    ) = AsyncFunctionComponent(body).also { functions[name] = it }

    fun OnDestroy(body: () -> Unit) {
        onDestroy = body
    }
}
