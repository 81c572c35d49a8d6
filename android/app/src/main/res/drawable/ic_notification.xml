<!-- Notifee loads this icon by name. The system uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="110"
    android:viewportHeight="110">
    <group android:translateX="5" android:translateY="5">
        <path
            android:pathData="M50,5a45,45 0 1 1 -42.3,29.6"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeWidth="9" />
        <group android:pivotX="50" android:pivotY="50" android:rotation="35">
            <path
                android:fillColor="@android:color/white"
                android:pathData="M28.87,31.63A23.2,23.2 0 0 1 28.87,68.37A28,28 0 0 1 28.87,31.63Z M71.13,31.63A28,28 0 0 1 71.13,68.37A23.2,23.2 0 0 1 71.13,31.63Z M31.41,29.06A28,28 0 0 1 68.59,29.06A26.8,26.8 0 0 0 68.59,70.94A28,28 0 0 1 31.41,70.94A26.8,26.8 0 0 0 31.41,29.06Z" />
        </group>
    </group>
</vector>
