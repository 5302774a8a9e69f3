<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-14">
        <path
            android:fillColor="#FDFCFB"
            android:fillType="evenOdd"
            android:pathData="M44.5 37H73a6 6 0 0 1 6 6V65a6 6 0 0 1 -6 6H44.5a7 7 0 0 1 -5.2 -2.3L29.2 57.4a5 5 0 0 1 0 -6.8L39.3 39.3a7 7 0 0 1 5.2 -2.3ZM35.6 54a2.9 2.9 0 1 0 5.8 0a2.9 2.9 0 1 0 -5.8 0ZM48.4 46.4a2.7 2.7 0 0 1 5.4 0V61.6a2.7 2.7 0 0 1 -5.4 0ZM57.4 52a2.7 2.7 0 0 1 5.4 0V61.6a2.7 2.7 0 0 1 -5.4 0ZM66.4 57.6a2.7 2.7 0 0 1 5.4 0V61.6a2.7 2.7 0 0 1 -5.4 0Z" />
    </group>
</vector>
