<layer-list xmlns:android="http://schemas.android.com/apk/res/android" android:opacity="opaque">
    <item android:drawable="@color/card" />
    <item android:drawable="@drawable/launch_mark" android:gravity="center" />
</layer-list>
