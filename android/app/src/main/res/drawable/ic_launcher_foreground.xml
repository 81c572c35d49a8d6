<!-- The seams and the track are transparent, so this also serves as the themed icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="204"
    android:viewportHeight="204">
    <group android:translateX="52" android:translateY="52">
        <path
            android:pathData="M50,5a45,45 0 1 1 0,90a45,45 0 1 1 0,-90Z"
            android:strokeAlpha="0.16"
            android:strokeColor="@color/accent"
            android:strokeWidth="9" />
        <path
            android:pathData="M50,5a45,45 0 1 1 -42.3,29.6"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeWidth="9" />
        <group android:pivotX="50" android:pivotY="50" android:rotation="35">
            <path
                android:fillColor="@color/accent"
                android:pathData="M28.87,31.63A23.2,23.2 0 0 1 28.87,68.37A28,28 0 0 1 28.87,31.63Z M71.13,31.63A28,28 0 0 1 71.13,68.37A23.2,23.2 0 0 1 71.13,31.63Z M31.41,29.06A28,28 0 0 1 68.59,29.06A26.8,26.8 0 0 0 68.59,70.94A28,28 0 0 1 31.41,70.94A26.8,26.8 0 0 0 31.41,29.06Z" />
        </group>
    </group>
</vector>
